title: Bodrum climate, from State Meteorological Service data (Discover Bodrum)
url: http://discoverbodrum.com/Eng/climate_weather_forecast_bodrum.html
retrieved: 2027-01-11
