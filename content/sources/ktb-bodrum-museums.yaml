title: Bodrum museum directorate (Ministry of Culture and Tourism, in Turkish)
url: https://kvmgm.ktb.gov.tr/TR-44072/bodrum-sualti-muze-mudurlugu.html
retrieved: 2027-01-11
