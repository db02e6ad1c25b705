title: 1 haftada 140 bin araç girişi
url: https://www.akittv.com.tr/amp/gundem/haber/81649-yarin-bayram-ama-akin-akin-geliyorlar-1-haftada-140-bin-arac-girisi
retrieved: 2027-01-11
