title: Çatal Island and its Byzantine wreck (Coast Guide TR)
url: https://www.coastguidetr.com/en/bay/100203/catal-island-bizans-wreck
retrieved: 2027-01-11
