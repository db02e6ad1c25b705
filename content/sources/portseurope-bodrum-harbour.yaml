title: Turkey’s Bodrum Harbour reopens (PortSEurope)
url: https://www.portseurope.com/turkeys-bodrum-harbour-reopens/
retrieved: 2027-01-11
publishedYear: 2020
