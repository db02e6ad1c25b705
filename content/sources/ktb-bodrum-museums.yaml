title: Bodrum Sualtı Müze Müdürlüğü (Ministry of Culture and Tourism)
url: https://kvmgm.ktb.gov.tr/TR-44072/bodrum-sualti-muze-mudurlugu.html
retrieved: 2027-01-11
