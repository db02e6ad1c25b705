title: 'Milta Bodrum: racing by the castle, summer and winter (Hürriyet, in Turkish)'
url: http://www.hurriyet.com.tr/bodrum-kalesi-ne-karsi-yaz-ve-kis-yaris-milta-bodrum-6806097
retrieved: 2027-01-11
