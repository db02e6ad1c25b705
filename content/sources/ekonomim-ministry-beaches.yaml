title: 2025 yılında ücretsiz halk plajlarından 3,2 milyon kişi faydalandı
url: https://www.ekonomim.com/gundem/2025-yilinda-ucretsiz-halk-plajlarindan-32-milyon-kisi-faydalandi-haberi-864976
retrieved: 2027-01-11
publishedYear: 2025
