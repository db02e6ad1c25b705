title: Bodrum'da mavi bayraklı İçmeler Halk Plajı'nda sezon hazırlığı
url: https://haberolduk.com/bodrumda-mavi-bayrakli-icmeler-halk-plajinda-sezon-hazirligi
retrieved: 2027-01-11
publishedYear: 2021
