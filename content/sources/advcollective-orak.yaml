title: 'Orak Island: Daytripping from Bodrum'
url: https://app.advcollective.com/attraction/orak-island-aegeans-turkish-maldives-daytripping-from-bodrum
retrieved: 2027-01-11
