title: Ottoman shipyard (2Base, in German)
url: https://2base.com/de/umgebungs-info/türkei/bodrum/sehenswürdigkeiten/osmanische-schiffswerft/
retrieved: 2027-01-11
