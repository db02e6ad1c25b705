title: 'Tourist attractions in Mugla: public transport (travellingfoot.com)'
url: https://travellingfoot.com/best-places-to-visit-in-turkey/tourist-attractions-in-mugla
retrieved: 2027-01-11
