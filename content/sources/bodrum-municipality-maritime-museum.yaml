title: Bodrum Maritime Museum (Bodrum Municipality)
url: https://www.bodrum.bel.tr/en/page.php?id=27/deniz_muzesi
retrieved: 2027-01-11
