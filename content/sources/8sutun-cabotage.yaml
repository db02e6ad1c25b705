title: Maritime and Cabotage Day celebrated in Muğla (8 Sütun, in Turkish)
url: https://www.8sutun.com/mugla-da-denizcilik-ve-kabotaj-bayrami-coskuyla-kutlandi-47467
retrieved: 2027-01-11
