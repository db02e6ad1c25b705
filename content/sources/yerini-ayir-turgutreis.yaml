title: Where to eat and drink in Turgutreis (Yerini Ayır)
url: https://github.com/samecityapp/yeriniayirV1/blob/ef3b228e9bc68d59a71ffdebdc9bfb154da0a37c/lib/gastronomy-v3/regions/mugla-bodrum-turgutreis.json
retrieved: 2027-01-11
publishedYear: 2026
