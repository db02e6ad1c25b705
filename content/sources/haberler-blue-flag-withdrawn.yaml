title: Bodrum ve Marmaris'te 8 plajın mavi bayrağı iptal edildi
url: https://www.haberler.com/guncel/bodrum-ve-marmaris-te-8-plajin-mavi-bayragi-iptal-9057977-haberi/
retrieved: 2027-01-11
