title: Bodrum’s shores stay empty (Kent Haber 27, in Turkish)
url: https://www.kenthaber27.com/amp/haber/bodrum-da-sahiller-bos-kaldi-206324.html
retrieved: 2027-01-11
