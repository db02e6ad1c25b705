title: Things to do in Gumbet (First Choice)
url: https://firstchoice.co.uk/holiday/location/things-to-do/Gumbet-000450
retrieved: 2027-01-11
