title: Turkish Waters and Cyprus Pilot (copy on Scribd)
url: https://tr.scribd.com/document/325411717/Turkish-Waters-and-Cyprus-Pilot
retrieved: 2027-01-11
