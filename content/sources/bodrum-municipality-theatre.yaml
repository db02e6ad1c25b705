title: Ancient Theatre (Bodrum Municipality)
url: https://www.bodrum.bel.tr/en/page.php?id=23/antik_tiyatro
retrieved: 2027-01-11
