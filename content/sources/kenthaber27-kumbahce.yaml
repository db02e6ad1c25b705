title: Bodrum’da sahiller boş kaldı (Kent Haber 27)
url: https://www.kenthaber27.com/amp/haber/bodrum-da-sahiller-bos-kaldi-206324.html
retrieved: 2027-01-11
