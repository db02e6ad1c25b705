title: Insel Çatalada / Turgutreis (Europäisches Segel-Informationssystem)
url: http://esys.org/rev_info/Tuerkei/Catalada.html
retrieved: 2027-01-11
