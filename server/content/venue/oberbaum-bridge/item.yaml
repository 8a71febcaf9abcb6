category: historic_place
subcategory: landmark
district: friedrichshain-kreuzberg
lat: 52.50194
lng: 13.44556
address: Oberbaumbrücke, 10243 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [oberbaum-bridge.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q695082
publishedAt: 2027-01-10
