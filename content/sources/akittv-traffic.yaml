title: 140,000 vehicles arrive in a week (Akit TV, in Turkish)
url: https://www.akittv.com.tr/amp/gundem/haber/81649-yarin-bayram-ama-akin-akin-geliyorlar-1-haftada-140-bin-arac-girisi
retrieved: 2027-01-11
