title: Çatal Island - Bizans Wreck (Coast Guide TR)
url: https://www.coastguidetr.com/en/bay/100203/catal-island-bizans-wreck
retrieved: 2027-01-11
