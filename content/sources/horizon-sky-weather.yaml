title: Weather in Güllük and Bodrum (Horizon Sky)
url: http://www.horizon-sky.com/weather.shtml
retrieved: 2027-01-11
