title: Bodrum Castle (Sunsearch)
url: http://sunsearch.info/en/turkey/bodrum/sights/bodrum-castle
retrieved: 2027-01-11
