source 'https://rubygems.org'

ruby '>= 2.6.10'

gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'benchmark'
gem 'bigdecimal'
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'concurrent-ruby', '< 1.3.4'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
gem 'xcodeproj', '< 1.26.0'
