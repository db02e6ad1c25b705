title: Türkbükü (Reisen-Experten, in German)
url: https://www.reisen-experten.de/reiseinformationen/reiseziele/europa-130/turkei/turkische-agais/urlaubsorte-291/turkbuku/
retrieved: 2027-01-11
