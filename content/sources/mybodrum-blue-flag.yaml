title: Bodrum’s Blue Flag beaches in 2025 (My Bodrum, in Turkish)
url: https://mybodrum.tr/bodrum-mavi-bayrakli-plajlar-rehberi
retrieved: 2027-01-11
publishedYear: 2025
