title: What are special holidays in Turkey? (Road Less Traveled)
url: https://www.roadlesstraveledstore.com/what-are-special-holidays-in-turkey/
retrieved: 2027-01-11
