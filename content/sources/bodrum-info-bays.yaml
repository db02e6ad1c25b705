title: 'Buchten: Bodrum'
url: http://realty.bodrum-info.com/de/about/bay/
retrieved: 2027-01-11
