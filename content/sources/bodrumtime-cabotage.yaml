title: Denizde ve karada dolu dolu kutlama
url: https://bodrumtime.net/2019/07/02/denizde-ve-karada-dolu-dolu-kutlama
retrieved: 2027-01-11
publishedYear: 2019
