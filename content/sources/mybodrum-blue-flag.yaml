title: 2025 Bodrum Mavi Bayraklı Plajlar Rehberi
url: https://mybodrum.tr/bodrum-mavi-bayrakli-plajlar-rehberi
retrieved: 2027-01-11
publishedYear: 2025
