title: More accessible beaches in Bodrum (Turgutreis Gündem, in Turkish)
url: https://turgutreisgundem.com/bodrumun-engelsiz-plajlari-cogaliyor
retrieved: 2027-01-11
