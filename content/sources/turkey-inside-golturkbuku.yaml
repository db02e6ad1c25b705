title: Göltürkbükü (Turkey from the Inside)
url: https://turkeyfromtheinside.com/?p=1779
retrieved: 2027-01-11
