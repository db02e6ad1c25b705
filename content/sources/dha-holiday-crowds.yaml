title: Holiday crowds on Bodrum’s beaches (DHA, in Turkish)
url: http://www.dha.com.tr/amp/foto-galeri/bodrumda-plajlarda-bayram-yogunlugu-2654662
retrieved: 2027-01-11
