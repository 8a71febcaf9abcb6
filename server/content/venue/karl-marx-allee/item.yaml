category: historic_place
subcategory: landmark
district: friedrichshain-kreuzberg
lat: 52.51769
lng: 13.43525
address: Karl-Marx-Allee, 10243 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [karl-marx-allee.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q683226
publishedAt: 2027-01-10
