title: Final preparations for municipal public beaches (Bodrum Municipality)
url: https://www.bodrum.bel.tr/en/haber.php?id=9314%2FFINAL_PREPARATIONS_FOR_MUNICIPAL_PUBLIC_BEACHES
retrieved: 2027-01-11
publishedYear: 2023
