title: 'Orak Island: Daytripping from Bodrum (advcollective.com)'
url: https://app.advcollective.com/attraction/orak-island-aegeans-turkish-maldives-daytripping-from-bodrum
retrieved: 2027-01-11
