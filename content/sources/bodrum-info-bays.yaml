title: The bays of Bodrum (Bodrum Info, in German)
url: http://realty.bodrum-info.com/de/about/bay/
retrieved: 2027-01-11
