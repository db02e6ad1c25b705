title: Bodrum State Hospital (bodrumdh.saglik.gov.tr)
url: https://bodrumdh.saglik.gov.tr/EN-307306/bodrum-state-hospital.html
retrieved: 2027-01-11
