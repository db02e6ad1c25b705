title: Getting around in Kusadasi (The Ege Eye)
url: https://theegeeye.com/getting-around-in-kusadasi/
retrieved: 2027-01-11
