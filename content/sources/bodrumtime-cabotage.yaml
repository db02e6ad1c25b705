title: Cabotage Day at sea and on land (Bodrum Time, in Turkish)
url: https://bodrumtime.net/2019/07/02/denizde-ve-karada-dolu-dolu-kutlama
retrieved: 2027-01-11
publishedYear: 2019
