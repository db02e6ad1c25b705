title: Курорт Бодрум
url: https://www.turchemodan.ru/turzia-bodrum-otel_ws.html
retrieved: 2027-01-11
