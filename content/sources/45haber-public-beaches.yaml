title: Bodrum’s 83 public beaches prepare for the season (45 Haber, in Turkish)
url: https://45haber.com/bodrumda-83-halk-plajinda-sezon-hazirliklari-yapiliyor/amp
retrieved: 2027-01-11
