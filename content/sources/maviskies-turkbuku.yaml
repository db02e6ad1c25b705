title: Ducks, Boats and Swimmers share the bay at Türkbükü (maviskies.blogspot.com)
url: http://maviskies.blogspot.com/2011/08/
retrieved: 2027-01-11
publishedYear: 2011
