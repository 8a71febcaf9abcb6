category: neighbourhood
subcategory: inner_city
district: tempelhof-schoeneberg
lat: 52.495
lng: 13.3547
address: Winterfeldtplatz, 10781 Berlin
tags: [free, outdoor]
images: [rainbow-station.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q317584
publishedAt: 2027-01-10
