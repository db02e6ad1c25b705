title: Bodrum'da 83 halk plajında sezon hazırlıkları yapılıyor
url: https://45haber.com/bodrumda-83-halk-plajinda-sezon-hazirliklari-yapiliyor/amp
retrieved: 2027-01-11
