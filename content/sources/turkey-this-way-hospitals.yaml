title: Hospitals (Turkey This Way)
url: https://www.turkeythisway.com/health-and-safety/hospitals/
retrieved: 2027-01-11
