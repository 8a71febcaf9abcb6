category: neighbourhood
subcategory: inner_city
district: charlottenburg-wilmersdorf
lat: 52.5059
lng: 13.3224
address: Savignyplatz, 10623 Berlin
tags: [free, outdoor]
images: [elevated-railway.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1458068
publishedAt: 2027-01-10
