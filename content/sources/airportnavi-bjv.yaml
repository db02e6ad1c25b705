title: Dalaman (DLM) vs Bodrum Milas (BJV)
url: https://airportnavi.com/en/compare/dlm-vs-bjv
retrieved: 2027-01-11
