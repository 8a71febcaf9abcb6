category: neighbourhood
subcategory: inner_city
district: friedrichshain-kreuzberg
lat: 52.5022
lng: 13.4158
address: Oranienplatz, 10999 Berlin
tags: [free, outdoor]
images: [corner-shop.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1488022
publishedAt: 2027-01-10
