title: Holidaymakers fill Bodrum and nearby resorts in September (Bodrum Haber, in Turkish)
url: https://bodrumhaber.com.tr/2023/09/25/akyaka-bodrum-marmaris-fethiye-ve-ortaca-tatilcilerin-akinina-ugradi
retrieved: 2027-01-11
publishedYear: 2023
