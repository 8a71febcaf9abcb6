category: culture
subcategory: cinema
district: charlottenburg-wilmersdorf
lat: 52.50608
lng: 13.33421
address: Hardenbergstraße 29a, 10623 Berlin
tags: [indoor, family]
images: [zoo-palast.svg]
sourceName: Zoo Palast
sourceUrl: https://zoopalast.premiumkino.de/
publishedAt: 2027-01-10
