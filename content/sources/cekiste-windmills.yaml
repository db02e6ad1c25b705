title: 'Wings of the wind: Windmills (Çekiste)'
url: http://www.cekiste.com/wings-of-the-wind...-windmills...-
retrieved: 2027-01-11
