title: Bodrum'un engelsiz plajları çoğalıyor
url: https://turgutreisgundem.com/bodrumun-engelsiz-plajlari-cogaliyor
retrieved: 2027-01-11
