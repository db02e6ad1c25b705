title: 3.2 million people used the free public beaches in 2025 (Ekonomim, in Turkish)
url: https://www.ekonomim.com/gundem/2025-yilinda-ucretsiz-halk-plajlarindan-32-milyon-kisi-faydalandi-haberi-864976
retrieved: 2027-01-11
publishedYear: 2025
