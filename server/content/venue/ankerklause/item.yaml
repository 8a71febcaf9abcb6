category: nightlife
subcategory: pub
district: friedrichshain-kreuzberg
lat: 52.49583
lng: 13.42059
address: Kottbusser Damm 104, 10967 Berlin
openingHours: Mo-Th 10:00-03:00, Fr,Sa 10:00-04:00, Su 10:00-01:00
tags: [indoor, outdoor]
images: [canal-bank.svg]
sourceName: Ankerklause
sourceUrl: http://www.ankerklause.de/
publishedAt: 2027-01-10
