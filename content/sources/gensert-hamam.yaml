title: My Turkish Bath (genserttravels.com)
url: https://genserttravels.com/2016/08/05/my-turkish-bath/
retrieved: 2027-01-11
publishedYear: 2016
